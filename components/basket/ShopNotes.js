import { shallowEqual, useSelector } from 'react-redux';
import { selectDraft } from '../../store/basket/selectors';
import Banner from '../feedback/Banner';
import { changeText } from './basketText';
import { useDraftEdit } from './useDraftEdit';

function selectMessages(state) {
  const { status, orderNotice, priceChanges = [] } = selectDraft(state) ?? {};
  return [
    // A failed basket gives its reason beside Retry.
    status === 'draft' && orderNotice,
    priceChanges.length > 0 && 'Your basket has changed:',
    ...priceChanges.map(changeText),
  ].filter(Boolean);
}

/** What has changed the draft without the user's doing: new prices, or an order that came back. */
export default function ShopNotes() {
  const messages = useSelector(selectMessages, shallowEqual);
  const edit = useDraftEdit();
  if (messages.length === 0) return null;
  const action = { label: 'OK', onPress: () => edit([{ notesRead: true }]) };
  return <Banner icon="tag-outline" message={messages.join('\n')} action={action} />;
}
