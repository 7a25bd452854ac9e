import EmptyState from '../components/EmptyState';

export default function WeekPlan() {
  return <EmptyState icon="calendar-week" title="No meals planned" />;
}
