import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import ConfirmDialog from '../feedback/ConfirmDialog';

const WHAT_GOES =
  "the old password, sign-ins on other devices, the supermarket link, the postcode, held slots, and orders' references and delivery times";

/** Says what a first sign-in by code removes without the password, and asks before it does. */
export default function CodeAloneOffer({ disabled, onAccept }) {
  const [asking, setAsking] = useState(false);

  function accept() {
    setAsking(false);
    onAccept();
  }

  return (
    <View style={styles.offer}>
      <Text style={type.hint}>
        {`Without it, we can't tell that it was you who signed up, so these go: ${WHAT_GOES}.`}
      </Text>
      <PillButton
        variant="outline"
        label="I don't know the password"
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title="Sign in without it?"
        message={`This removes ${WHAT_GOES}. An unfinished checkout ends, but no confirmed delivery is cancelled. Plans, baskets and favourites stay.`}
        confirmLabel="Remove and sign in"
        onConfirm={accept}
        onDismiss={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: space.md, marginTop: space.sm },
});
