import EmptyState from '../components/EmptyState';

export default function SignIn() {
  return <EmptyState icon="login" title="Sign in" />;
}
