import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  initialState: {user: null, notices: []},
  reducers: {
    userLoaded: (state, {payload}) => ({user: payload, notices: []}),
    userLeft: (state, {payload = []}) => ({user: null, notices: payload}),
  },
});

export const {userLoaded, userLeft} = slice.actions;
export default slice.reducer;
