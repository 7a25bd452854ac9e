import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isTemporary } from '../../api/errors';
import { linkRetailer, resumeLinking } from '../../store/retailerLink';
import { notify, notifyError } from '../feedback/notices';
import { useTask } from '../hooks/useTask';

const CANNOT_LINK = "This supermarket can't be linked right now";

// These have a cause that the user can put right, so they are worth their own words.
const OWN_WORDS = ['offline', 'popup_blocked'];

const failureText = ({ code, message }) => (OWN_WORDS.includes(code) ? message : CANNOT_LINK);

/** `link(partner)` links one. `busyId` is the partner under way, and `failure` has its `retry`. */
export function useLinking(postcode, onLinked) {
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState(null);

  const { run, busy, error } = useTask(async (partner) => {
    setChosen({ partner, postcode });
    const linked = await dispatch(linkRetailer(partner.id, postcode));
    notify(linked ? `${partner.name} is linked` : `Sign-in at ${partner.name} wasn't finished`);
    if (linked) onLinked();
  });

  const failed = error && chosen.postcode === postcode;
  return {
    link: run,
    busyId: busy ? chosen.partner.id : null,
    failure: failed ? { message: failureText(error), retry: () => run(chosen.partner) } : null,
  };
}

/** At start-up, finishes a link that was under way when the system closed the app. */
export function useResumedLinking() {
  const dispatch = useDispatch();
  useEffect(() => {
    function resume() {
      dispatch(resumeLinking()).then(
        (link) => link && notify(`${link.retailerName} is linked`),
        (error) =>
          notifyError({ ...error, message: failureText(error) }, isTemporary(error) && resume),
      );
    }
    resume();
  }, [dispatch]);
}
