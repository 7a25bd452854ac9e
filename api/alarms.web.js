// A browser can't schedule a notification, so an alarm is a few beeps while the page is open.
const BEEP_STARTS_SEC = [0, 0.4, 0.8];
const BEEP_SEC = 0.25;

let audio;
let timers = [];

function ring() {
  audio ??= new AudioContext();
  for (const start of BEEP_STARTS_SEC) {
    const beep = new OscillatorNode(audio, { frequency: 880 });
    beep.connect(audio.destination);
    beep.start(audio.currentTime + start);
    beep.stop(audio.currentTime + start + BEEP_SEC);
  }
}

export async function setAlarms(alarms) {
  timers.forEach(clearTimeout);
  const waits = alarms.map(({ at }) => at - Date.now()).filter((wait) => wait > 0);
  timers = waits.map((wait) => setTimeout(ring, wait));
  return true;
}
