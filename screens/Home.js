import EmptyState from '../components/EmptyState';

export default function Home() {
  return <EmptyState icon="chef-hat" title="No recipes yet" />;
}
