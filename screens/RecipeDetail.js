import EmptyState from '../components/EmptyState';

export default function RecipeDetail() {
  return <EmptyState icon="chef-hat" title="Recipe" />;
}
