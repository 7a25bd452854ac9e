import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { POSTCODE_FIELD, postcodeResolver } from '../components/account/postcodeForm';
import PillButton from '../components/controls/PillButton';
import TextField from '../components/controls/TextField';
import Banner from '../components/feedback/Banner';
import { useRefresh } from '../components/hooks/useRefresh';
import Screen from '../components/layout/Screen';
import { linkProblem } from '../components/supermarket/linkProblem';
import PartnerList from '../components/supermarket/PartnerList';
import { useLinking } from '../components/supermarket/useLinking';
import { selectLink, selectUser, syncMe } from '../store/me';
import { space, type } from '../styles/theme';

export default function SupermarketSetup({ navigation }) {
  const dispatch = useDispatch();
  const savedPostcode = useSelector(selectUser)?.postcode;
  const problem = linkProblem(useSelector(selectLink));
  const [searched, setSearched] = useState(null);
  const postcode = searched ?? savedPostcode;
  const { control, handleSubmit, setValue } = useForm({
    resolver: postcodeResolver,
    defaultValues: { postcode: savedPostcode ?? '' },
  });

  // The link may have expired since it was last read. The list below reports a lost connection.
  useRefresh(() => dispatch(syncMe()).catch(() => {}));

  const search = handleSubmit((values) => {
    Keyboard.dismiss();
    setValue('postcode', values.postcode);
    setSearched(values.postcode);
  });
  const leave = () => navigation.isFocused() && navigation.goBack();
  const { link, busyId, failure } = useLinking(postcode, leave);

  // A failure is pinned here, since the card that it is about may be the last in view.
  const footer = (
    <View style={styles.footer}>
      {failure && (
        <Banner
          tone="error"
          message={failure.message}
          action={{ label: 'Retry', onPress: failure.retry }}
        />
      )}
      <PillButton variant="text" label="Not now" onPress={leave} />
    </View>
  );

  return (
    <Screen scroll footer={footer}>
      {problem ? (
        <Banner message={problem} />
      ) : (
        <View style={styles.heading}>
          <Text style={type.title}>Where do you shop?</Text>
          <Text style={type.hint}>
            Link a supermarket, and your week&apos;s recipes become one basket at its prices.
          </Text>
        </View>
      )}
      <TextField
        {...POSTCODE_FIELD}
        control={control}
        enterKeyHint="search"
        onSubmitEditing={search}
      />
      <PillButton
        variant={postcode ? 'outline' : 'primary'}
        icon="magnify"
        label="Find supermarkets"
        onPress={search}
      />
      {Boolean(postcode) && <PartnerList postcode={postcode} busyId={busyId} onLink={link} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  footer: { flex: 1, gap: space.sm },
});
