import EmptyState from '../components/EmptyState';

export default function CookMode() {
  return <EmptyState icon="chef-hat" title="Cook" />;
}
