import EmptyState from '../components/EmptyState';

export default function Basket() {
  return <EmptyState icon="basket-outline" title="No basket yet" />;
}
