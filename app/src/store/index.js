import {configureStore} from '@reduxjs/toolkit';
import {api} from './api';
import {saveQueries} from './savedQueries';
import session from './sessionSlice';

export default configureStore({
  reducer: {session, api: api.reducer},
  // Uploads travel through actions as FormData, and both checks walk every saved list.
  middleware: defaults =>
    defaults({serializableCheck: false, immutableCheck: false}).concat(
      api.middleware,
      saveQueries,
    ),
});
