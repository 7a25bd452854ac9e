import { useState } from 'react';
import PillButton from '../controls/PillButton';

/** The first few of some `rows`, with a button for the rest. `name` tells one list's button from another's. */
export default function ShortList({ rows, shownAtFirst, name }) {
  const [expanded, setExpanded] = useState(false);
  // The button would take as much room as one more row.
  if (expanded || rows.length <= shownAtFirst + 1) return rows;
  const label = `Show all ${rows.length}`;
  return [
    ...rows.slice(0, shownAtFirst),
    <PillButton
      key="all"
      compact
      variant="text"
      label={label}
      aria-label={`${label}: ${name}`}
      onPress={() => setExpanded(true)}
    />,
  ];
}
