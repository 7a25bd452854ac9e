import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch } from 'react-redux';
import WelcomeCard from '../components/account/WelcomeCard';
import Banner from '../components/Banner';
import { useTask } from '../components/hooks/useTask';
import { notify } from '../components/notices';
import PillButton from '../components/PillButton';
import Screen from '../components/Screen';
import TextField from '../components/TextField';
import {
  CODE_LENGTH,
  MIN_PASSWORD_LENGTH,
  oneTimeCodeSchema,
  signInSchema,
  signUpSchema,
} from '../core/validation/account.js';
import { requestCode, signIn, signInWithCode, signUp } from '../store/account';
import { space, type } from '../styles/theme';

const PASSWORD_REMOVED =
  'You signed in with a code, so your old password no longer works. You can set a new one in Settings.';

const MODES = {
  signIn: { title: 'Welcome back', submit: 'Sign in', schema: signInSchema, send: signIn },
  signUp: {
    title: 'Create your account',
    intro: 'Every recipe is free, with no adverts or subscription.',
    submit: 'Sign up',
    schema: signUpSchema,
    send: signUp,
  },
  askForCode: {
    title: 'Use a one-time code',
    intro: "We'll e-mail you a code. If you're new, it creates your account.",
    submit: 'Send code',
    schema: oneTimeCodeSchema.pick({ email: true }),
    send: requestCode,
  },
  enterCode: {
    title: 'Check your e-mail',
    submit: 'Sign in',
    schema: oneTimeCodeSchema.required(),
    send: signInWithCode,
  },
};

export default function SignIn() {
  const dispatch = useDispatch();
  const [mode, setMode] = useState('signIn');
  const { title, intro, submit, schema, send } = MODES[mode];
  const { control, handleSubmit, getValues, reset, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '', code: '' },
  });
  const withPassword = mode === 'signIn' || mode === 'signUp';

  const attempt = useTask(async (values) => {
    const outcome = await dispatch(send(values));
    if (mode === 'askForCode') switchTo('enterCode');
    if (outcome?.passwordRemoved) notify(PASSWORD_REMOVED, { sticky: true });
  });
  const onSubmit = handleSubmit(attempt.run);

  function switchTo(next) {
    reset({ ...getValues(), code: '' });
    attempt.reset();
    setMode(next);
  }

  const link = (label, next, variant = 'text') => (
    <PillButton variant={variant} label={label} onPress={() => switchTo(next)} />
  );
  const canRetry = attempt.error?.status === null; // the server never answered

  return (
    <Screen scroll headerless contentStyle={styles.page}>
      <WelcomeCard />
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={type.title}>
          {title}
        </Text>
        {intro && <Text style={type.hint}>{intro}</Text>}
      </View>

      {mode === 'enterCode' ? (
        <TextField
          key="code"
          control={control}
          name="code"
          label="One-time code"
          hint={`Enter the ${CODE_LENGTH} digits sent to ${getValues('email').trim()}.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={onSubmit}
        />
      ) : (
        <TextField
          key="email"
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={withPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={withPassword ? () => setFocus('password') : onSubmit}
        />
      )}
      {withPassword && (
        <TextField
          secret
          control={control}
          name="password"
          label="Password"
          hint={mode === 'signUp' ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={onSubmit}
        />
      )}

      {attempt.error && (
        <Banner
          tone="error"
          message={attempt.error.message}
          action={canRetry ? { label: 'Retry', onPress: onSubmit } : undefined}
        />
      )}
      <View style={styles.actions}>
        <PillButton label={submit} busy={attempt.busy} onPress={onSubmit} />
        {mode === 'signIn' && link('Create an account', 'signUp', 'outline')}
        {mode === 'signUp' && link('I already have an account', 'signIn', 'outline')}
        {mode === 'enterCode' && link('Get a new code', 'askForCode', 'outline')}
        {withPassword
          ? link('E-mail me a code instead', 'askForCode')
          : link('Use a password instead', 'signIn')}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xl },
  heading: { gap: space.xs, marginTop: space.sm },
  actions: { gap: space.md, marginTop: space.sm },
});
