import { formatChange, formatPence } from '../../core/money.js';
import Banner from '../feedback/Banner';
import ShortList from './ShortList';

const outcomeText = ({ label, changePence }) =>
  changePence < 0
    ? `${label}: saved ${formatPence(-changePence)}`
    : `${label}: ${formatChange(changePence)}`;

/** The savings on their way, then those taken, each with its own Undo. `savings` is from `useSavings`. */
export default function TakenSavings({ savings: { taken, waiting, undo } }) {
  const isAmong = (list, { key }) => list.some((other) => other.key === key);
  const rows = [
    ...waiting
      .filter((saving) => !saving.id && !isAmong(taken, saving))
      .map(({ key, label }) => (
        <Banner key={key} icon="timer-sand" message={`${label}: on its way`} />
      )),
    ...taken.map((saving) => (
      <Banner
        key={saving.key}
        icon="check-circle-outline"
        message={outcomeText(saving)}
        action={{
          label: 'Undo',
          'aria-label': `Undo: ${saving.label}`,
          busy: isAmong(waiting, saving),
          onPress: () => undo(saving),
        }}
      />
    )),
  ];
  return <ShortList rows={rows} shownAtFirst={3} name="savings taken" />;
}
