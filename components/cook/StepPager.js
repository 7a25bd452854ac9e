import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ExpandingDot } from 'react-native-animated-pagination-dots';
import { colors, MAX_WIDTH, space } from '../../styles/theme';
import StepCard from './StepCard';

/** One step card per page, with dots below. It follows `index`, and reports swipes. */
export default function StepPager({ recipe, servings, index, onSwipe, children }) {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, MAX_WIDTH);
  const pager = useRef(null);
  const swipedTo = useRef(null);
  const [dotsX] = useState(() => new Animated.Value(0));

  const showStep = useCallback(
    () => pager.current.scrollTo({ x: index * width, animated: false }),
    [index, width],
  );

  useEffect(() => {
    // Jumping to the page that a finger is already dragging in would snatch it away.
    if (swipedTo.current !== index) showStep();
    swipedTo.current = null;
  }, [index, showStep]);

  function follow({ nativeEvent }) {
    const position = nativeEvent.contentOffset.x / width;
    dotsX.setValue(position * windowWidth); // the dots take a page to be as wide as the window
    const nearest = Math.min(Math.max(Math.round(position), 0), recipe.steps.length - 1);
    if (nearest === index) return;
    swipedTo.current = nearest;
    onSwipe(nearest);
  }

  return (
    <>
      <ScrollView
        ref={pager}
        testID="step-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={follow}
        // A phone can't scroll to a resumed step until the pages have been laid out.
        onContentSizeChange={showStep}
        style={styles.pager}
      >
        {recipe.steps.map((step, position) => (
          <StepCard
            key={step.order}
            {...{ recipe, step, servings, width }}
            inView={position === index}
          />
        ))}
      </ScrollView>
      {children}
      <View aria-hidden>
        <ExpandingDot
          data={recipe.steps}
          scrollX={dotsX}
          activeDotColor={colors.deepGreen}
          inActiveDotColor={colors.outline}
          expandingDotWidth={24}
          dotStyle={styles.dot}
          containerStyle={styles.dots}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  dots: {
    position: 'relative',
    bottom: 0,
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.xs,
    padding: space.md,
  },
  dot: { width: 8, height: 8, marginHorizontal: space.xs },
});
