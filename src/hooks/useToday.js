import { useSelector } from 'react-redux';
import { getDeviceDate } from '../services/getDeviceDate';
import { selectNow } from '../store/slices/clockSlice';
import { selectTodayByPropertyId } from '../store/slices/workspaceSelectors';

/** Returns the current `YYYY-MM-DD` date at a property, or on the device without `propertyId`. */
export function useToday(propertyId) {
  return useSelector(
    (state) => selectTodayByPropertyId(state)[propertyId] ?? getDeviceDate(selectNow(state)),
  );
}
