// This file was auto-generated from server/openapi.yaml. DO NOT EDIT.
export const limits = {
  "ProfileFields": {
    "birthYear": {
      "minimum": 1900,
      "maximum": 2200
    },
    "heightCm": {
      "minimum": 50,
      "maximum": 250
    }
  },
  "Registration": {
    "termsVersion": {
      "minimum": 1,
      "maximum": 1000000
    }
  },
  "ActivityUpload": {
    "days": {
      "maxItems": 31
    }
  },
  "HealthRecordFields": {
    "weightKg": {
      "minimum": 20,
      "maximum": 300
    },
    "bodyFatPct": {
      "minimum": 1,
      "maximum": 75
    },
    "muscleKg": {
      "minimum": 5,
      "maximum": 150
    },
    "systolic": {
      "minimum": 60,
      "maximum": 260
    },
    "diastolic": {
      "minimum": 30,
      "maximum": 200
    },
    "pulse": {
      "minimum": 20,
      "maximum": 250
    }
  },
  "HealthRecordUpdate": {
    "revision": {
      "minimum": 2,
      "maximum": 9007199254740991
    }
  },
  "LineString": {
    "coordinates": {
      "maxItems": 10000
    }
  },
  "WalkSummary": {
    "durationS": {
      "minimum": 0,
      "maximum": 604800
    },
    "distanceM": {
      "minimum": 0,
      "maximum": 500000
    },
    "steps": {
      "minimum": 0,
      "maximum": 500000
    }
  },
  "Walk": {
    "gapIndexes": {
      "maxItems": 10000
    }
  },
  "ExchangeRequest": {
    "units": {
      "minimum": 1,
      "maximum": 20
    }
  },
  "TransferRedemption": {
    "birthYear": {
      "minimum": 1900,
      "maximum": 2200
    }
  }
} as const;
