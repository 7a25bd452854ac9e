import EmptyState from '../components/EmptyState';

export default function SupermarketSetup() {
  return <EmptyState icon="store-outline" title="Supermarket" />;
}
