import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import PillButton from '../components/controls/PillButton';
import Countdowns from '../components/cook/Countdowns';
import StepPager from '../components/cook/StepPager';
import { useCountdowns } from '../components/cook/useCountdowns';
import { announce } from '../components/feedback/announce';
import ConfirmDialog from '../components/feedback/ConfirmDialog';
import EmptyState from '../components/feedback/EmptyState';
import { useRecipe } from '../components/hooks/useRecipe';
import Screen from '../components/layout/Screen';
import RecipeUnavailable from '../components/recipe/RecipeUnavailable';

function Cooking({ recipe: latest, servings, navigation }) {
  // An edit published mid-cook must not move the steps, or their timers, under the cook.
  const [recipe] = useState(latest);
  const [index, setIndex] = useState(0);
  const [heldExit, setHeldExit] = useState(null);
  const countdowns = useCountdowns();
  const onLastStep = index === recipe.steps.length - 1;

  useLayoutEffect(() => navigation.setOptions({ title: recipe.title }), [navigation, recipe]);
  usePreventRemove(countdowns.running, ({ data }) => setHeldExit(data.action));

  function turnTo(next) {
    setIndex(next);
    announce(`Step ${next + 1}. ${recipe.steps[next].text}`);
  }

  const footer = (
    <>
      <PillButton
        variant="outline"
        label="Previous"
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
        style={styles.action}
      />
      <PillButton
        label={onLastStep ? 'Finish' : 'Next'}
        onPress={() => (onLastStep ? navigation.goBack() : turnTo(index + 1))}
        style={styles.action}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepPager recipe={recipe} servings={servings} index={index} onSwipe={setIndex}>
        <Countdowns steps={recipe.steps} current={index + 1} countdowns={countdowns} />
      </StepPager>
      <ConfirmDialog
        visible={heldExit !== null}
        destructive
        title="A timer is still running"
        message="Leaving Cook Mode stops it."
        cancelLabel="Keep cooking"
        confirmLabel="Leave"
        onConfirm={() => navigation.dispatch(heldExit)}
        onDismiss={() => setHeldExit(null)}
      />
    </Screen>
  );
}

export default function CookMode({ navigation, route }) {
  const { recipeId, servings } = route.params;
  const { recipe, error, retry } = useRecipe(recipeId);
  // A browser may refuse the wake lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (!recipe) return <RecipeUnavailable error={error} onRetry={retry} />;
  if (recipe.steps.length === 0) return <EmptyState icon="chef-hat" title="No steps yet" />;
  return <Cooking recipe={recipe} servings={servings} navigation={navigation} />;
}

const styles = StyleSheet.create({ action: { flex: 1, minHeight: 56 } });
