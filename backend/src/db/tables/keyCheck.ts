export interface KeyCheckTables {}
