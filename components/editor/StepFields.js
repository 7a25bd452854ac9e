import TextField from '../controls/TextField';

export default function StepFields({ control, path, title }) {
  return (
    <>
      <TextField
        control={control}
        name={`${path}.text`}
        label="Instructions"
        aria-label={`${title} instructions`}
        multiline
      />
      <TextField
        control={control}
        name={`${path}.timerMin`}
        label="Timer (min)"
        aria-label={`${title} timer (min)`}
        placeholder="None"
        inputMode="decimal"
      />
    </>
  );
}
