import { createAction } from "@reduxjs/toolkit";

export const draftsChanged = createAction("drafts/changed");
