export interface PlayerStoryTables {}
