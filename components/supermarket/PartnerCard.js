import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadows, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Icon from '../layout/Icon';

/** `linkStatus` is that of the user's link to this partner, if they have one. */
export default function PartnerCard({ partner, linkStatus, busy, disabled, onLink }) {
  const verb = linkStatus ? 'Relink' : 'Link';
  const notes = [
    linkStatus === 'linked' && 'Linked',
    linkStatus === 'expired' && 'Link expired',
    partner.standIn && 'Stand-in',
  ].filter(Boolean);

  return (
    <View style={styles.card}>
      <View style={styles.badge}>
        <Icon name={linkStatus === 'linked' ? 'check' : 'store'} color={colors.deepGreen} />
      </View>
      <View style={styles.words}>
        <Text style={type.strong}>{partner.name}</Text>
        <Text style={styles.description}>{partner.description}</Text>
        <Text style={type.label}>{notes.join(' · ')}</Text>
      </View>
      <PillButton
        compact
        variant={linkStatus === 'linked' ? 'outline' : 'primary'}
        label={verb}
        aria-label={`${verb} ${partner.name}`}
        busy={busy}
        disabled={disabled}
        onPress={onLink}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  badge: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.greenTint },
  words: { flex: 1, gap: 2 },
  description: { ...type.hint, color: colors.softInk },
  button: { minWidth: 64 },
});
