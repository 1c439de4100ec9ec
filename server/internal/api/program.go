package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/program"
)

func (h *handlers) GetProgram(ctx context.Context, _ oapi.GetProgramRequestObject) (oapi.GetProgramResponseObject, error) {
	municipalities, err := h.services.Program.ListOpenMunicipalities(ctx)
	if err != nil {
		return nil, err
	}
	return oapi.GetProgram200JSONResponse{Municipalities: mapSlice(municipalities, toMunicipality)}, nil
}

func toMunicipality(municipality program.OpenMunicipality) oapi.Municipality {
	return oapi.Municipality{
		Code:         oapi.MunicipalityCode(municipality.Code),
		Name:         municipality.Name,
		ContactPhone: municipality.ContactPhone,
		ContactEmail: municipality.ContactEmail,
		ContactHours: municipality.ContactHours,
		Terms:        oapi.Terms{Version: municipality.Terms.Version, Body: municipality.Terms.Body},
		Districts: mapSlice(municipality.Districts, func(district db.District) oapi.District {
			return oapi.District{ID: district.ID, Name: district.Name}
		}),
	}
}
