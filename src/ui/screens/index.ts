export * from './floating-tab-bar';
export * from './grouped-list';
export * from './navigate-back';
export { ScreenScrollView, useBottomBarHeight, useScreenPadding } from './screen-layout';
export * from './screen-list';
export * from './stack-header';
export * from './stack-screen';
export * from './tab-screen';
