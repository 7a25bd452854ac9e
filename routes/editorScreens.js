import ChefForm from '../screens/editor/ChefForm';
import Chefs from '../screens/editor/Chefs';
import EditorRecipes from '../screens/editor/EditorRecipes';
import RecipeForm from '../screens/editor/RecipeForm';

const formOptions =
  (noun) =>
  ({ route }) => ({
    title: `${route.params?.[`${noun}Id`] ? 'Edit' : 'New'} ${noun}`,
    // iOS's long-press back menu can skip several screens, past the question about unsaved changes.
    headerBackButtonMenuEnabled: false,
  });

/** Props for the Stack.Screens that only editors get. */
export const EDITOR_SCREENS = [
  { name: 'EditorRecipes', component: EditorRecipes, options: { title: 'Recipes' } },
  { name: 'RecipeForm', component: RecipeForm, options: formOptions('recipe') },
  { name: 'Chefs', component: Chefs, options: { title: 'Chefs' } },
  { name: 'ChefForm', component: ChefForm, options: formOptions('chef') },
];
