/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const DEMO_PROJECT_ID = 'demo-waxwing';
