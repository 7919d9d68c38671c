declare function buildBrowserApp(): Promise<void>;

export = buildBrowserApp;
