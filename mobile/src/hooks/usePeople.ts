import { selectHiddenPeople, selectPeople } from '../store/features/parting';
import { useAppSelector } from '../store/hooks';

/** Every cached connection, last met first. */
export const usePeople = () => useAppSelector(selectPeople);

/** The IDs of people who were just removed or blocked, whom cached replies may still hold. */
export const useHiddenPeople = () => useAppSelector(selectHiddenPeople);
