import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { omissionsOf, orderedText, standingOf, weekPenceOf } from '../../core/spend/standing.js';
import { selectLimit } from '../../store/basket/selectors';
import { colors, radius, space, TOUCH, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';
import CrossingAnnouncer from './CrossingAnnouncer';
import LimitDialog from './LimitDialog';

// The bar is pinned, so at the largest text sizes it would otherwise leave no room for the screen.
const BarText = (props) => <Text maxFontSizeMultiplier={1.6} {...props} />;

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

const LimitButton = memo(function LimitButton({ limitPence }) {
  const [editing, setEditing] = useState(false);
  const limit = limitPence === null ? null : formatPence(limitPence);
  return (
    <>
      <Touchable
        aria-label={limit ? `Limit ${limit}. Change` : 'Set a limit'}
        onPress={() => setEditing(true)}
        style={styles.limit}
      >
        <View style={styles.row}>
          <BarText style={limit ? styles.note : styles.invitation}>
            {limit ? 'Limit' : 'Set a limit'}
          </BarText>
          <Icon name="pencil" size={13} color={colors.green} />
        </View>
        {limit && <BarText style={styles.limitAmount}>{limit}</BarText>}
      </Touchable>
      <LimitDialog visible={editing} onDismiss={() => setEditing(false)} />
    </>
  );
});

/** The week's total against the limit. `figures` is a draft or an estimate from core's `summarise`. */
export default function SpendBar({ figures, estimated = false, onPress }) {
  const limitPence = useSelector(selectLimit);
  const { totalPence, orderedPence } = figures;
  const { over, message } = standingOf(weekPenceOf(figures), limitPence);
  const total = formatPence(weekPenceOf(figures));
  const ordered = orderedText(figures);
  const isEstimate = estimated && (figures.buysSomething || !ordered);
  const notes = [isEstimate && 'Estimate', ...omissionsOf(figures)].filter(Boolean).join(' · ');
  const spoken = [`Total ${total}`, message, ordered, notes, onPress && 'See where it goes'];
  const Summary = onPress ? Touchable : View;
  const tone = over && styles.over;

  return (
    <View testID="spend-bar" style={styles.bar}>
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
      <LimitButton limitPence={limitPence} />
      <CrossingAnnouncer over={over} message={message ?? ''} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.ink },
  summary: {
    flex: 1,
    minHeight: TOUCH,
    justifyContent: 'center',
    gap: 5,
    paddingVertical: space.sm,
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
  limit: {
    minWidth: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
  invitation: { ...type.strong, fontSize: 14, color: colors.green },
  limitAmount: { ...type.strong, ...type.figures, fontSize: 14, color: colors.white },
});
