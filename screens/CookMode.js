import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import PillButton from '../components/controls/PillButton';
import Countdowns from '../components/cook/Countdowns';
import StepPager from '../components/cook/StepPager';
import { useCooking } from '../components/cook/useCooking';
import { announce } from '../components/feedback/announce';
import ConfirmDialog from '../components/feedback/ConfirmDialog';
import EmptyState from '../components/feedback/EmptyState';
import { useRecipe } from '../components/hooks/useRecipe';
import Screen from '../components/layout/Screen';
import RecipeUnavailable from '../components/recipe/RecipeUnavailable';
import { selectCookingToResume } from '../store/cooking';

function Cooking({ start, servings, navigation }) {
  const { recipe, index, setIndex, countdowns, end } = useCooking(start, servings);
  const [heldExit, setHeldExit] = useState(null);
  const onLastStep = index === recipe.steps.length - 1;

  useLayoutEffect(() => navigation.setOptions({ title: recipe.title }), [navigation, recipe]);
  usePreventRemove(countdowns.running, ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (!countdowns.running) return navigation.addListener('beforeRemove', end);
  }, [countdowns.running, navigation, end]);

  function leaveAnyway() {
    end();
    navigation.dispatch(heldExit);
  }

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
        onConfirm={leaveAnyway}
        onDismiss={() => setHeldExit(null)}
      />
    </Screen>
  );
}

export default function CookMode({ navigation, route }) {
  const { recipeId, servings } = route.params;
  const { recipe, error, retry } = useRecipe(recipeId);
  const store = useStore();
  const [cutShort] = useState(() => selectCookingToResume(store.getState()));
  // A browser may refuse the wake lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const cooking = (start) => <Cooking {...{ start, servings, navigation }} />;
  if (cutShort?.recipe.id === recipeId) return cooking(cutShort);
  if (!recipe) return <RecipeUnavailable error={error} onRetry={retry} />;
  if (recipe.steps.length === 0) return <EmptyState icon="chef-hat" title="No steps yet" />;
  return cooking({ recipe, index: 0, endsAt: {} });
}

const styles = StyleSheet.create({ action: { flex: 1, minHeight: 56 } });
