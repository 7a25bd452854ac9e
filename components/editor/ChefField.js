import { useChefsQuery } from '../../store/editorApi';
import Banner from '../feedback/Banner';
import Loading from '../feedback/Loading';
import { useRefresh } from '../hooks/useRefresh';
import SelectField from './SelectField';

const NO_CHEFS = 'No chefs yet. Save this draft, then add one under Chefs in Settings.';

/** `recipe` is the saved one, whose chef can be named before the list has loaded. */
export default function ChefField({ control, recipe }) {
  const { data, error, isLoading, refetch } = useChefsQuery();
  useRefresh(refetch);
  const chefs =
    data ?? (recipe.chefId ? [{ id: recipe.chefId, displayName: recipe.chefName }] : []);

  return (
    <SelectField
      control={control}
      name="chefId"
      label="Chef"
      placeholder="Not chosen"
      options={chefs.map(({ id, displayName }) => ({ value: id, label: displayName }))}
    >
      {isLoading && <Loading />}
      {error && (
        <Banner
          tone="error"
          message={error.message}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {data?.length === 0 && <Banner message={NO_CHEFS} />}
    </SelectField>
  );
}
