import EmptyState from '../components/EmptyState';

export default function Favourites() {
  return <EmptyState icon="heart-outline" title="No favourites yet" />;
}
