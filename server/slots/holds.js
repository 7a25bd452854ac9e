/**
 * Gives a basket's held slot back to its partner. A hold that can't be released expires by
 * itself, so this never fails and waits only briefly.
 */
export async function releaseHold(app, { retailerId, slot }) {
  const partner = app.partners.get(retailerId);
  if (!slot || !partner) return;
  await partner
    .within(0.25)
    .releaseHold(slot.holdRef)
    .catch((error) => app.log.warn({ err: error.cause ?? error }, 'Could not release a slot'));
}
