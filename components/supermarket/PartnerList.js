import { useSelector } from 'react-redux';
import { selectLink } from '../../store/me';
import { useRetailersQuery } from '../../store/serverApi';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Loading from '../feedback/Loading';
import SectionBar from '../layout/SectionBar';
import PartnerCard from './PartnerCard';

const STAND_INS = 'Stand-ins are for trying the app. They take no payment and deliver nothing.';

/** The partners that deliver to a postcode, each with its Link button. */
export default function PartnerList({ postcode, busyId, onLink }) {
  const link = useSelector(selectLink);
  const { currentData: partners, error, isFetching, refetch } = useRetailersQuery(postcode);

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
        <PartnerCard
          key={partner.id}
          partner={partner}
          linkStatus={link?.retailerId === partner.id ? link.status : undefined}
          busy={busyId === partner.id}
          disabled={busyId !== null && busyId !== partner.id}
          onLink={() => onLink(partner)}
        />
      ))}
    </>
  );
}
