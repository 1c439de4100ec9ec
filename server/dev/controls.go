package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"sanpoint.app/server/dev/seed"
	"sanpoint.app/server/dev/standin"
	"sanpoint.app/server/internal/app"
	"sanpoint.app/server/internal/jobs"
)

// controls serves the /dev routes that the preview's panel and the end-to-end tests call.
type controls struct {
	server *app.App
	clock  *standin.Clock
	mail   *standin.MailLogger
}

func (c controls) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("PUT /dev/clock", respondJSON(c.setClock))
	mux.Handle("POST /dev/jobs/{name}", respondJSON(c.runJob))
	mux.Handle("POST /dev/sessions/{municipality}", respondJSON(c.issueDemoSession))
	mux.Handle("GET /dev/mail", respondJSON(func(*http.Request) (any, error) { return c.mail.Messages(), nil }))
	mux.Handle("/", c.server.Handler)
	return allowPreviewOrigin(mux)
}

func (c controls) setClock(r *http.Request) (any, error) {
	var body struct {
		Time time.Time `json:"time"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	c.clock.Set(body.Time)
	return body, nil
}

func (c controls) runJob(r *http.Request) (any, error) {
	for _, job := range jobs.List(c.server.Services) {
		if job.Name == r.PathValue("name") {
			return job.Name, job.Run(r.Context())
		}
	}
	return nil, fmt.Errorf("no job is named %q", r.PathValue("name"))
}

func (c controls) issueDemoSession(r *http.Request) (any, error) {
	services := c.server.Services
	var profileID uuid.UUID
	err := services.Database.Pool.QueryRow(r.Context(), "SELECT id FROM profiles WHERE nickname = $1 ORDER BY created_at LIMIT 1",
		seed.LoginNicknames[r.PathValue("municipality")]).Scan(&profileID)
	if err != nil {
		return nil, fmt.Errorf("find demo resident: %w", err)
	}
	profile, err := services.Database.GetProfile(r.Context(), profileID)
	if err != nil {
		return nil, err
	}
	session, err := services.Account.IssueSession(profile)
	return map[string]string{"token": session.Token}, err
}

func respondJSON(handle func(*http.Request) (any, error)) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		result, err := handle(r)
		if err == nil {
			err = json.NewEncoder(w).Encode(result)
		}
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
		}
	})
}
