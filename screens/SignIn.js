import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import CodeAloneOffer from '../components/account/CodeAloneOffer';
import { offerToKeep, STEPS } from '../components/account/signInSteps';
import { useNotedSignOuts } from '../components/account/useNotedSignOuts';
import WelcomeCard from '../components/account/WelcomeCard';
import PillButton from '../components/controls/PillButton';
import TextField from '../components/controls/TextField';
import Banner from '../components/feedback/Banner';
import { notify } from '../components/feedback/notices';
import { useTask } from '../components/hooks/useTask';
import Screen from '../components/layout/Screen';
import { signInWithCode } from '../store/account';
import { selectSession } from '../store/session';
import { space, type } from '../styles/theme';

const PASSWORD_REMOVED = 'Your old password no longer works. You can set a new one in Settings.';

export default function SignIn() {
  const dispatch = useDispatch();
  const { endReason } = useSelector(selectSession);
  const [step, setStep] = useState(STEPS.signIn);
  // What was sent with a right code, while the user decides whether to give the password too.
  const [withCode, setWithCode] = useState(null);
  const { control, handleSubmit, getValues, reset, setFocus } = useForm({
    resolver: zodResolver(step.schema),
    defaultValues: { email: '', password: '', code: '', newPassword: '' },
  });
  useNotedSignOuts();

  const attempt = useTask(async (send, values) => {
    try {
      const outcome = await dispatch(send(values));
      if (step.next) goTo(step.next);
      else if (values.newPassword) notify('Your new password is saved');
      else if (outcome.passwordRemoved) notify(PASSWORD_REMOVED, { sticky: true });
    } catch (error) {
      if (error.code !== 'password_wanted' || withCode) throw error;
      reset({ ...getValues(), ...values, password: '' });
      setWithCode(values);
      setStep(offerToKeep(step));
    }
  });
  const onSubmit = handleSubmit((values) => attempt.run(step.send, values));

  function goTo(name) {
    reset({ ...getValues(), code: '' });
    attempt.reset();
    setWithCode(null);
    setStep(STEPS[name]);
  }

  // The server never answered. With two ways on, Retry couldn't say which it meant.
  const canRetry = attempt.error?.status === null && !withCode;

  return (
    <Screen scroll headerless contentStyle={styles.page}>
      <WelcomeCard />
      {endReason && step === STEPS.signIn && <Banner message={endReason} />}
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={type.title}>
          {step.title}
        </Text>
        {step.intro && <Text style={type.hint}>{step.intro(getValues('email').trim())}</Text>}
      </View>

      {step.fields.map((field, index) => {
        const following = step.fields[index + 1];
        return (
          <TextField
            key={field.name}
            {...field}
            control={control}
            enterKeyHint={following ? 'next' : 'go'}
            submitBehavior={following ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={following ? () => setFocus(following.name) : onSubmit}
          />
        );
      })}

      {attempt.error && (
        <Banner
          tone="error"
          message={attempt.error.message}
          action={canRetry ? { label: 'Retry', onPress: onSubmit } : undefined}
        />
      )}
      <View style={styles.actions}>
        <PillButton label={step.submit} busy={attempt.busy} onPress={onSubmit} />
        {withCode && (
          <CodeAloneOffer
            disabled={attempt.busy}
            onAccept={() => attempt.run(signInWithCode, withCode)}
          />
        )}
        {step.links.map(({ label, to, variant = 'outline' }) => (
          <PillButton
            key={label}
            variant={variant}
            label={label}
            disabled={attempt.busy}
            onPress={() => goTo(to)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xl },
  heading: { gap: space.xs, marginTop: space.sm },
  actions: { gap: space.md, marginTop: space.sm },
});
