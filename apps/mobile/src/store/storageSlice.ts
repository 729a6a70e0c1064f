import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageProblem, StoredState } from '../types/storage';

/** What storage holds, with this run's unsaved changes laid over it. */
export const storedStateLoaded = createAction<StoredState>('storage/loaded');

const initialState: { problem: StorageProblem | null } = { problem: null };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageProblemFound(storage, { payload }: PayloadAction<StorageProblem>) {
      storage.problem = payload;
    },
    storageProblemSolved(storage, { payload }: PayloadAction<StorageProblem>) {
      if (storage.problem === payload) storage.problem = null;
    },
    storageProblemDismissed(storage) {
      storage.problem = null;
    },
  },
});

export const { storageProblemFound, storageProblemSolved, storageProblemDismissed } =
  storageSlice.actions;
