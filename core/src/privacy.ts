/** The English privacy text, for the app and the server's page. A test holds docs/privacy.md to these words. */
export const PRIVACY_SECTIONS: Record<string, string[]> = {
  'What is never collected': [
    'There is no account, and no email address, password or phone number.',
    'Focus Mode is a display option, and its setting stays on your device.',
    'There are no adverts, no analytics and no third-party services.',
  ],
  'What leaves your device without a household': [
    'A random install id and a random secret, sent at first launch to get a token. The server keeps the id and a hash of the token.',
    'Your IP address, as with any request. The server holds it in memory for up to two hours to limit abuse, and neither stores nor logs it.',
  ],
  'What leaves your device in a household': [
    'The display name that you choose, when you joined, and the invite code that you enter.',
    'The rooms that you choose to share, with their tasks, their hazards and the steps that members write. Locked safety steps are never uploaded.',
    'Completions of shared tasks: who, on which day, and when it was recorded.',
    'Assignments: the task, who asked whom, and the answer.',
    'Sessions that include a shared task: when they started and ended, the time spent, the steps ticked and the shared tasks done.',
    'The first and last day of a vacation, and its catch-up plan, if you say that everyone is away. Sharing a room also shares the earlier vacations that moved its dates.',
    'For the owner, whether they have Plus: yes or no, and nothing else about the purchase.',
    'With each of these, who last changed it and when.',
  ],
  'What stays on your device': [
    'Private rooms and everything in them, your streak, your settings, your purchases and any vacation that moved only private rooms.',
  ],
  'Who can see shared data': [
    'Every member of the household, and whoever runs the server. It is not end-to-end encrypted.',
  ],
  Deleting: [
    'Deleting a room or a task erases its text from the board. A marker with its id, the time and who deleted it remains, and past sessions keep the names of their tasks and rooms.',
    'Leaving a household removes your display name. What you shared stays with the other members.',
    'When the last member leaves, the server deletes the whole board.',
    'Reset all data, in Settings, leaves the household and deletes your install id from the server.',
    'Backups are kept by whoever runs the server, for as long as they choose.',
  ],
};
