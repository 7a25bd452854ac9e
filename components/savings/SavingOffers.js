import { useState } from 'react';
import { Text, View } from 'react-native';
import { groupBy } from '../../core/lists.js';
import { type } from '../../styles/theme';
import SectionBar from '../layout/SectionBar';
import ChoiceRow from '../spend/ChoiceRow';
import OneTapFix from './OneTapFix';
import ShortList from './ShortList';
import { headingFor, textFor } from './stepText';

/** What a step changes. Once one step has changed it, the others for it no longer hold. */
const subjectOf = ({ line, meal, kind }) => line?.id ?? meal?.id ?? kind;

function nothingCheaperText({ offers, slotsUnchecked }) {
  if (slotsUnchecked) return "We found no cheaper product or dinner, and couldn't check the slots.";
  return offers.length > 0
    ? 'We found nothing cheaper to swap to.'
    : 'We found nothing cheaper to swap to, and dropping something would save nothing.';
}

/**
 * One answer from the server: the one-tap fix, then each saving by itself, least painful first. It is
 * `outdated` while the next is awaited.
 */
export default function SavingOffers({ found, figures, outdated, onTake }) {
  const [changed, setChanged] = useState({ found, subjects: [] });
  const subjects = outdated && changed.found === found ? changed.subjects : [];
  function take(steps) {
    setChanged({ found, subjects: [...subjects, ...steps.map(subjectOf)] });
    onTake(steps);
  }

  function rowFor(step, index) {
    const { title, details, pack } = textFor(step);
    const isTaken = subjects.includes(subjectOf(step));
    return (
      <ChoiceRow
        key={`${subjectOf(step)} ${index}`}
        {...{ title, figures }}
        details={[...details, pack]}
        changePence={step.changePence}
        disabled={isTaken}
        onPress={() => take([step])}
      />
    );
  }

  return (
    <>
      {found.fix.steps.length > 0 ? (
        <OneTapFix fix={found.fix} figures={figures} busy={outdated} onTake={take} />
      ) : (
        <Text style={type.body}>{nothingCheaperText(found)}</Text>
      )}
      {[...groupBy(found.offers, (step) => step.kind)].map(([kind, steps]) => (
        <View key={kind} testID={`offers-${kind}`}>
          <SectionBar title={headingFor(kind)} />
          <ShortList rows={steps.map(rowFor)} shownAtFirst={3} name={headingFor(kind)} />
        </View>
      ))}
    </>
  );
}
