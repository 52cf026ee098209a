export const ADD_CATCH_WATER = ['ALTER TABLE catch ADD COLUMN spot_water_id TEXT'];
