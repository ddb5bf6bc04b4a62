export * from "./measures";
export * from "./palette";
export * from "./type";
