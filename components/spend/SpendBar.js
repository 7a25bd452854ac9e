import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usualsPence } from '../../core/basket/usuals.js';
import { formatPence } from '../../core/money.js';
import { omissionsOf, orderedText, standingOf, weekPenceOf } from '../../core/spend/standing.js';
import { selectLimit } from '../../store/basket/selectors';
import { colors, radius, space, TOUCH, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';
import { useMissingUsuals } from '../usuals/useUsuals';
import AttentionLinks from './AttentionLinks';
import BarFrame, { BarText } from './BarFrame';
import CrossingAnnouncer from './CrossingAnnouncer';

/** Earlier orders take up the meter first, in grey. */
function Meter({ totalPence, orderedPence, limitPence, over }) {
  const { fill: ordered } = standingOf(orderedPence, limitPence);
  const { fill: week } = standingOf(orderedPence + totalPence, limitPence);
  const width = (part) => ({ width: `${part * 100}%` });
  return (
    <View style={styles.track}>
      {!over && <View style={[styles.ordered, width(ordered)]} />}
      <View style={over ? styles.fillOver : [styles.fill, width(week - ordered)]} />
    </View>
  );
}

/**
 * The week's total against the limit. `figures` is a draft or an estimate from core's `summarise`,
 * and `note` comes first among what the total leaves out.
 */
export default function SpendBar({ figures, estimated = false, note, onPress }) {
  const limitPence = useSelector(selectLimit);
  const { totalPence, orderedPence } = figures;
  const { over, message } = standingOf(weekPenceOf(figures), limitPence);
  const total = formatPence(weekPenceOf(figures));
  const ordered = orderedText(figures);
  const isEstimate = estimated && (figures.buysSomething || !ordered);
  const usuals = useMissingUsuals();
  const notes = [
    note,
    isEstimate && 'Estimate',
    // Unpriced lines have a link of their own.
    ...omissionsOf({ ...figures, unpricedCount: 0 }),
    usuals.length > 0 && `Usuals not added yet: about ${formatPence(usualsPence(usuals))}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const spoken = [`Total ${total}`, message, ordered, notes, onPress && 'See where it goes'];
  const Summary = onPress ? Touchable : View;
  const tone = over && styles.over;

  return (
    <BarFrame foot={<AttentionLinks lines={figures.lines} estimated={estimated} />}>
      <Summary
        accessible
        role={onPress ? 'button' : 'group'}
        aria-label={spoken.filter(Boolean).join('. ')}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.headline}>
          <View style={styles.row}>
            {over && <Icon name="alert" size={20} color={colors.amber} />}
            <BarText testID="spend-total" style={[styles.total, tone]}>
              {total}
            </BarText>
            {onPress && <Icon name="chevron-right" size={20} color={colors.faint} />}
          </View>
          {message && <BarText style={[styles.message, tone]}>{message}</BarText>}
        </View>
        {limitPence !== null && <Meter {...{ totalPence, orderedPence, limitPence }} over={over} />}
        {ordered && <BarText style={styles.week}>{ordered}</BarText>}
        {notes !== '' && <BarText style={styles.note}>{notes}</BarText>}
      </Summary>
      <CrossingAnnouncer over={over} message={message ?? ''} />
    </BarFrame>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: TOUCH,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingLeft: space.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  total: { ...type.title, ...type.figures, fontSize: 22, color: colors.white },
  message: { ...type.strong, ...type.figures, flexShrink: 1, fontSize: 14, color: colors.white },
  week: { ...type.label, flexShrink: 1, color: colors.white },
  note: { ...type.label, fontWeight: '400', color: colors.hairline },
  over: { color: colors.amber },
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  ordered: { backgroundColor: colors.faint },
  fill: { backgroundColor: colors.green },
  fillOver: { flex: 1, backgroundColor: colors.amber },
});
