export interface CoachingTables {}
