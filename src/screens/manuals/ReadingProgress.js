import { useKeepAwake } from 'expo-keep-awake';
import { ManualProgress } from '../../components/cards/ManualProgress.js';

/** Shows a manual's progress and keeps the screen on, because a locked phone suspends the reading. */
export function ReadingProgress({ manual }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ManualProgress manual={manual} />;
}
