import { useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { changeFrom } from '../../core/spend/change.js';
import { selectDraft } from '../../store/basket/selectors';
import Banner from '../feedback/Banner';
import { lineName } from './basketText';

/** Offers to take a line's need from an extra that covers it, so that it isn't bought twice. */
export default function CoveringExtra({ line, edit }) {
  const { id, productName } = line.coveringExtra;
  const edits = [{ itemIds: line.itemIds, useExtra: id }];
  // For a moment after a change, this may still be drawn for a line or an extra that has gone.
  const savingPence = useSelector((state) => {
    const draft = selectDraft(state);
    const isOffered = draft?.lines.some(
      (one) => one.id === line.id && one.coveringExtra?.id === id,
    );
    return isOffered ? -changeFrom(draft, edits) : 0;
  });

  return (
    <Banner
      icon="basket-check-outline"
      message={`Your ${productName} covers this${savingPence > 0 ? ` · save ${formatPence(savingPence)}` : ''}`}
      action={{
        label: 'Use it',
        'aria-label': `Use ${productName} for ${lineName(line)}`,
        onPress: () => edit(edits, { crossesOff: true }),
      }}
    />
  );
}
