import EmptyState from '../components/EmptyState';

export default function Settings() {
  return <EmptyState icon="cog-outline" title="Settings" />;
}
