export const selectTaskCount = () => 0;
