export const TIME_ZONE = 'America/Chicago';

export const PROPERTIES = {
  cedar: { name: 'Cedar Court', address: '1400 Cedar Street, Austin, TX', unitCount: 168 },
  maple: { name: 'Maple Row', address: '82 Maple Avenue, Austin, TX', unitCount: 124 },
  harbor: { name: 'Harbor Flats', address: '9 Lakeshore Drive, Austin, TX', unitCount: 96 },
};

export const VENDORS = {
  paint: { name: 'Brightline Painting', phone: '512-555-0141', contactEmail: 'sam@example.com' },
  cleaning: {
    name: 'Fresh Start Cleaning',
    phone: '512-555-0172',
    contactEmail: 'freshstart@example.com',
  },
  carpet: { name: 'Lone Star Carpet', phone: '512-555-0118' },
  pest: { name: 'Metro Pest', phone: '512-555-0193' },
  hvac: {
    name: 'Hill Country Air',
    phone: '512-555-0165',
    contactEmail: 'hillcountry@example.com',
  },
};

/** Each item is `[area, label, photoName?]`. An item with a file in `photos/` requires a photo. */
export const TEMPLATES = {
  punch: [
    ['Kitchen', 'Check under sink for leaks', 'sink'],
    ['Kitchen', 'Run the disposal'],
    ['Kitchen', 'Clean oven and drip pans'],
    ['Kitchen', 'Tighten cabinet hinges'],
    ['Bathroom', 'Re-caulk the tub', 'tub'],
    ['Bathroom', 'Replace toilet seat and flapper'],
    ['Bathroom', 'Clear the drains'],
    ['Bathroom', 'Clean the exhaust fan'],
    ['Living areas', 'Patch nail holes'],
    ['Living areas', 'Replace bent blinds'],
    ['Living areas', 'Test outlets and switches'],
    ['Living areas', 'Adjust closet doors'],
    ['Safety', 'Test smoke and CO alarms', 'alarm'],
    ['Safety', 'Replace HVAC filter'],
    ['Safety', 'Check window locks'],
    ['Safety', 'Rekey front door'],
  ],
  inspection: [
    ['Kitchen', 'Appliances are clean and working'],
    ['Kitchen', 'No leaks under the sink'],
    ['Kitchen', 'Cabinets and drawers close'],
    ['Bathroom', 'Toilet flushes and refills'],
    ['Bathroom', 'Tub caulk is clean and sealed'],
    ['Bathroom', 'Exhaust fan runs quietly'],
    ['Living areas', 'Walls are patched and painted'],
    ['Living areas', 'Floors are clean and undamaged'],
    ['Safety', 'Smoke and CO alarms sound', 'alarm'],
    ['Safety', 'Doors and windows lock'],
  ],
};

export const FAILURE = {
  label: 'Tub caulk is clean and sealed',
  note: 'Gap along the back wall',
  photoName: 'tub',
};
