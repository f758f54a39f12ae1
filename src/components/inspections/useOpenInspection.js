import { useNavigation } from '@react-navigation/native';

/** Returns `openInspection(inspection)`, which opens the checklist of a draft or the report of a finished one. */
export function useOpenInspection() {
  const navigation = useNavigation();
  return ({ id, turnId, state }) =>
    navigation.navigate(state === 'draft' ? 'Inspection' : 'Report', { turnId, inspectionId: id });
}
