export const DEV_ANALYSIS_TOKEN = 'kimari-dev-token';
