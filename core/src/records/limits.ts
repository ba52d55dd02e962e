/** Text limits count characters as a reader sees them, so an emoji is one. */
export const LIMITS = {
  roomName: 40,
  taskName: 60,
  stepText: 200,
  displayName: 20,
  minutes: 240,
  customDays: 365,
  stepsPerTask: 100,
  hazardsPerTask: 64,
  tasksPerRoom: 2000,
  tasksPerSession: 2000,
  householdMembers: 5,
  freeRooms: 3,
} as const;
