import { Fragment, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectLink } from '../../store/me';
import { linkRetailer } from '../../store/retailerLink';
import { useRetailersQuery } from '../../store/serverApi';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';
import { notify } from '../feedback/notices';
import { useTask } from '../hooks/useTask';
import SectionBar from '../layout/SectionBar';
import PartnerCard from './PartnerCard';

const CANNOT_LINK = "This supermarket can't be linked right now";
const STAND_INS = 'Stand-ins are for trying the app. They take no payment and deliver nothing.';

// These have a cause that the user can put right, so they are worth their own words.
const OWN_WORDS = ['offline', 'popup_blocked'];

/** The partners that deliver to a postcode, each with its Link button. */
export default function PartnerList({ postcode, onLinked }) {
  const dispatch = useDispatch();
  const link = useSelector(selectLink);
  const { currentData: partners, error, isFetching, refetch } = useRetailersQuery(postcode);
  const [chosenId, setChosenId] = useState(null);

  const linking = useTask(async ({ id, name }) => {
    setChosenId(id);
    const linked = await dispatch(linkRetailer(id, postcode));
    notify(linked ? `${name} is linked` : `Sign-in at ${name} wasn't finished`);
    if (linked) onLinked();
  });

  if (!partners && error && !isFetching) return <EmptyState error={error} onRetry={refetch} />;
  if (!partners) return <Loading label="Finding supermarkets" />;
  if (partners.length === 0) {
    return (
      <EmptyState
        icon="store-off-outline"
        title={`No supermarket delivers to ${postcode}`}
        hint="Check the postcode. You can still plan and cook without one."
      />
    );
  }

  return (
    <>
      <SectionBar title={`Delivering to ${postcode}`} />
      {partners.some(({ standIn }) => standIn) && <Banner message={STAND_INS} />}
      {partners.map((partner) => (
        <Fragment key={partner.id}>
          <PartnerCard
            partner={partner}
            linkStatus={link?.retailerId === partner.id ? link.status : undefined}
            busy={linking.busy && chosenId === partner.id}
            disabled={linking.busy && chosenId !== partner.id}
            onLink={() => linking.run(partner)}
          />
          {linking.error && chosenId === partner.id && (
            <Banner
              tone="error"
              message={OWN_WORDS.includes(linking.error.code) ? linking.error.message : CANNOT_LINK}
              action={{ label: 'Retry', onPress: () => linking.run(partner) }}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
