// Crashlytics has no web SDK.
export function reportCrash(error: unknown): void {
  console.error(error);
}

export function identifyInCrashes(): void {}
