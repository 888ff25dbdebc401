import { createSlice } from "@reduxjs/toolkit";

export const lockSlice = createSlice({
  name: "lock",
  initialState: {},
  reducers: {},
});
