export const syncStatusReducer = (state: null = null): null => state;
