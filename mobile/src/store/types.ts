import type { Action, ThunkDispatch, UnknownAction, UnsubscribeListener } from '@reduxjs/toolkit';
import type { createReducer } from './reducer';

export type RootState = ReturnType<ReturnType<typeof createReducer>>;
export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  ThunkDispatch<RootState, unknown, UnknownAction>;
export type Thunk<Result = void> = (dispatch: AppDispatch, getState: () => RootState) => Result;

export interface StoreAccess {
  dispatch: AppDispatch;
  getState(): RootState;
}
