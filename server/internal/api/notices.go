package api

import (
	"context"

	"sanpoint.app/server/internal/api/oapi"
	"sanpoint.app/server/internal/notice"
)

func (h *handlers) ListNotices(ctx context.Context, request oapi.ListNoticesRequestObject) (oapi.ListNoticesResponseObject, error) {
	afterID, err := parseIDCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.services.Notice.ListPublished(ctx, getResident(ctx), afterID)
	if err != nil {
		return nil, err
	}
	return oapi.ListNotices200JSONResponse(toNoticePage(page)), nil
}

func (h *handlers) GetNotice(ctx context.Context, request oapi.GetNoticeRequestObject) (oapi.GetNoticeResponseObject, error) {
	published, err := h.services.Notice.GetPublished(ctx, getResident(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	stored := published.Notice
	return oapi.GetNotice200JSONResponse{
		ID: stored.ID, Title: stored.Title, Excerpt: stored.Excerpt, PublishedAt: *stored.PublishedAt, Read: published.IsRead,
		Body:    mapSlice(notice.SplitBody(stored.Body), toNoticeSegment),
		ImageID: stored.ImageID,
	}, nil
}

func (h *handlers) MarkNoticeRead(ctx context.Context, request oapi.MarkNoticeReadRequestObject) (oapi.MarkNoticeReadResponseObject, error) {
	return oapi.MarkNoticeRead204Response{}, h.services.Notice.MarkRead(ctx, getResident(ctx).ID, request.ID)
}

func (h *handlers) UpdatePushToken(ctx context.Context, request oapi.UpdatePushTokenRequestObject) (oapi.UpdatePushTokenResponseObject, error) {
	err := h.services.Notice.UpdatePushToken(ctx, getResident(ctx).ID, request.Body.Token, string(request.Body.Platform))
	return oapi.UpdatePushToken204Response{}, err
}

func toNoticePage(page notice.Page) oapi.NoticePage {
	return oapi.NoticePage{
		Notices: mapSlice(page.Notices, toNoticeSummary), UnreadCount: page.UnreadCount, NextCursor: formatIDCursor(page.NextAfterID),
	}
}

func toNoticeSummary(summary notice.Summary) oapi.NoticeSummary {
	return oapi.NoticeSummary{
		ID: summary.ID, Title: summary.Title, Excerpt: summary.Excerpt, PublishedAt: *summary.PublishedAt, Read: summary.IsRead,
	}
}

func toNoticeSegment(segment notice.Segment) oapi.NoticeSegment {
	if segment.URL == "" {
		return oapi.NoticeSegment{Text: segment.Text}
	}
	return oapi.NoticeSegment{Text: segment.Text, URL: &segment.URL}
}
