package api

import (
	"context"
	"net/http"

	"sanpoint.app/server/internal/api/oapi"
)

// immutableImageResponse lets phones and proxies keep the image, whose ID is never reused.
type immutableImageResponse struct {
	oapi.GetImage200ImageResponse
}

func (r immutableImageResponse) VisitGetImageResponse(w http.ResponseWriter) error {
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	return r.GetImage200ImageResponse.VisitGetImageResponse(w)
}

func (h *handlers) GetImage(ctx context.Context, request oapi.GetImageRequestObject) (oapi.GetImageResponseObject, error) {
	file, err := h.services.Images.Open(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return immutableImageResponse{oapi.GetImage200ImageResponse{
		Body: file.Content, ContentType: file.ContentType, ContentLength: int64(file.SizeBytes),
	}}, nil
}
